{% extends "email.html" %}
{% block heading %}{{ title.fr }}<br><span lang="en" style="font-weight:400;color:#9A939C">{{ title.en }}</span>{% endblock %}
{% block content %}
<p style="margin:0 0 12px">{{ paragraphs.fr }}</p>
<p lang="en" style="margin:0 0 20px;color:#9A939C">{{ paragraphs.en }}</p>
{% for label, value in values_by_label.items() %}
<p style="margin:12px 0 0;padding-top:12px;border-top:1px solid #2A272E">
  <span style="font-size:13px;color:#9A939C">{{ label }}</span><br>
  <strong style="color:#F6F2EC">{{ value }}</strong>
</p>
{% endfor %}
{% endblock %}
