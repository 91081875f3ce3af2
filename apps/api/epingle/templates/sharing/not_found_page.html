{% extends "page.html" %}
{% block title %}{{ t("Event not found", "Événement introuvable") }}{% endblock %}
{% block content %}
<h1>{{ t("We can’t find this event", "Cet événement est introuvable") }}</h1>
<p>{{ t("The link may be incomplete. Ask for it again, or search for the event in the app.", "Le lien est peut-être incomplet. Redemandez-le, ou cherchez l’événement dans l’application.") }}</p>
<a class="button" href="{{ app_url }}">{{ t("Open Épingle", "Ouvrir Épingle") }}</a>
{% endblock %}
