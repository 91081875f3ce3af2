{% extends "page.html" %}
{% block title %}{{ t("Sign in", "Connexion") }}{% endblock %}
{% block content %}
<section id="ready">
  <h1>{{ t("You’re one tap away", "Vous y êtes presque") }}</h1>
  <p>{{ t("Open the app to finish signing in.", "Ouvrez l’application pour terminer la connexion.") }}</p>
  <a class="button" id="app-link" href="{{ app_link_url }}sign-in">{{ t("Open Épingle", "Ouvrir Épingle") }}</a>
  <p class="footnote">{{ t("Use the phone where Épingle is installed. The link works once, for 15 minutes.", "Utilisez le téléphone sur lequel Épingle est installée. Le lien est à usage unique et valable 15 minutes.") }}</p>
</section>
<section id="incomplete" hidden>
  <h1>{{ t("This link is incomplete", "Ce lien est incomplet") }}</h1>
  <p>{{ t("Tap the button in your email again, or ask for a new link in the app.", "Touchez à nouveau le bouton de l’e-mail, ou demandez un nouveau lien dans l’application.") }}</p>
</section>
<script nonce="{{ script_nonce }}">
  // The token is in the URL fragment, which browsers never send to the server.
  const token = new URLSearchParams(location.hash.slice(1)).get("token");
  document.getElementById("app-link").href += `?${new URLSearchParams({ token })}`;
  document.getElementById("ready").hidden = !token;
  document.getElementById("incomplete").hidden = Boolean(token);
  addEventListener("hashchange", () => location.reload());
</script>
{% endblock %}
