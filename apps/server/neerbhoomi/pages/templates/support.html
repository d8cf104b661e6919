{% extends "page.html" %}
{% block title %}{{ t("support.title") }}{% endblock %}
{% block content %}
<p>{{ t("support.text") }}</p>
{% endblock %}
