<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · {{ t("app_name") }}</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <strong>{{ t("app_name") }}</strong>
      <nav>
        {% for code, name in language_names.items() %}
        <a href="?language={{ code }}" lang="{{ code }}" aria-current="{{ (code == language) | lower }}">{{ name }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
      {% if support_contact %}
      <section>
        <h2>{{ t("contact.title") }}</h2>
        <p>{{ t("contact.text", operator=operator_name) }}</p>
        <a href="{{ 'mailto' if '@' in support_contact else 'tel' }}:{{ support_contact }}">{{ support_contact }}</a>
      </section>
      {% endif %}
    </main>
    <footer>
      <a href="privacy?language={{ language }}">{{ t("privacy.title") }}</a>
      <a href="delete-account?language={{ language }}">{{ t("deletion.title") }}</a>
    </footer>
  </body>
</html>
