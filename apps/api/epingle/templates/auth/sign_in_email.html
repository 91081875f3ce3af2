{% extends "email.html" %}
{% block heading %}{{ subject }}{% endblock %}
{% block content %}
<p style="margin:0 0 24px">{{ instructions }}</p>
<a href="{{ link_url }}"
  style="display:block;padding:14px 20px;border-radius:16px;background:#FF5C93;background-image:linear-gradient(90deg,#FF5C93,#FF8F66);color:#22040F;font-weight:600;text-align:center;text-decoration:none">{{ t("Sign in", "Se connecter") }}</a>
{% endblock %}
{% block footer %}{{ footer }}{% endblock %}
