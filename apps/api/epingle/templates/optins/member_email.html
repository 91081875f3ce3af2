{% extends "email.html" %}
{% block heading %}{{ message.subject }}{% endblock %}
{% block content %}
<p style="margin:0">
{% for line in message.body.splitlines() %}
{{ line | urlize | replace("<a " | safe, '<a style="color:#FF5C93" ' | safe) }}{% if not loop.last %}<br>{% endif %}
{% endfor %}
</p>
{% endblock %}
{% block footer %}<a href="{{ stop_url }}" style="color:#CBC4C8">{{ message.stop_link_label }}</a>{% endblock %}
