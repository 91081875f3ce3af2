{% extends "page.html" %}
{% block title %}{{ t("Stop updates", "Arrêter les actualités") }}{% endblock %}
{% block content %}
<h1>{{ t("Stop updates from {}?", "Ne plus suivre {}\u00a0?").format(brand_name) }}</h1>
<p>{{ t("Their emails stop straight away, and we’ll ask them to delete your details.", "Ses e-mails cesseront aussitôt, et nous demanderons à la marque de supprimer vos informations.") }}</p>
<form method="post">
  <button class="button">{{ self.title() }}</button>
</form>
<p class="footnote">{{ t("Your account, saved events and other brands stay as they are.", "Votre compte, vos événements enregistrés et vos autres marques restent inchangés.") }}</p>
{% endblock %}
