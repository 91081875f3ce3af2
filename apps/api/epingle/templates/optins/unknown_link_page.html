{% extends "page.html" %}
{% block title %}{{ t("We don’t recognise this link", "Ce lien n’est pas reconnu") }}{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p>{{ t("Nothing has been stopped. Tap the link in your email again, or stop the brand in the app, under Profile.", "Rien n’a été arrêté. Touchez à nouveau le lien de l’e-mail, ou arrêtez ces actualités dans l’onglet Profil de l’application.") }}</p>
{% endblock %}
