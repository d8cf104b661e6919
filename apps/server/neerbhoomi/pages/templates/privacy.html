{% extends "page.html" %}
{% block title %}{{ t("privacy.title") }}{% endblock %}
{% block content %}
<p>{{ t("privacy.introduction", operator=operator_name) }}</p>
{% for name in ["stored", "never_stored", "purpose", "shared", "retention", "choices", "children"] %}
<section>
  <h2>{{ t("privacy." ~ name ~ ".title") }}</h2>
  {% for paragraph in t("privacy." ~ name ~ ".text").splitlines() %}
  <p>{{ paragraph }}</p>
  {% endfor %}
</section>
{% endfor %}
{% endblock %}
