{% extends "page.html" %}
{% block title %}{{ t("deletion.title") }}{% endblock %}
{% block content %}
{% if step in ["phone", "code"] %}
<p>{{ t("deletion.warning") }}</p>
<form method="post" action="?language={{ language }}">
  <label for="{{ step }}">{{ t("deletion." ~ step ~ ".label", phone=phone) }}</label>
  {% if step == "phone" %}
  <input id="phone" name="phone" value="{{ phone }}" type="tel" autocomplete="tel" maxlength="40" required />
  {% else %}
  <input name="phone" value="{{ phone }}" type="hidden" />
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" pattern="[0-9]{6}" required />
  {% endif %}
  {% if error %}
  <p role="alert">{{ t("deletion.errors." ~ error) }}</p>
  {% endif %}
  <button>{{ t("deletion." ~ step ~ ".action") }}</button>
</form>
{% else %}
<section>
  <h2>{{ t("deletion." ~ step ~ ".title") }}</h2>
  <p>{{ t("deletion." ~ step ~ ".text") }}</p>
</section>
{% endif %}
{% endblock %}
