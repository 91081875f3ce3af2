{% extends "page.html" %}
{% block title %}{{ t("Updates stopped", "Actualités arrêtées") }}{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p>{{ t("You won’t get any more updates from {}.", "{} ne vous écrira plus.").format(brand_name) }}</p>
<p class="footnote">{{ t("The brands you follow are listed in the app, under Profile.", "Retrouvez les marques que vous suivez dans l’onglet Profil de l’application.") }}</p>
{% endblock %}
