{% extends "page.html" %}
{% set is_cancelled = event.status == "cancelled" %}
{% set page_title = t("Cancelled: ", "Annulé\u00a0: ") ~ title if is_cancelled else title %}
{% set summary = [event.brand.name, sessions[0] | join(", "), address] | join(" · ") %}
{% block title %}{{ page_title }}{% endblock %}
{% block head %}
<meta name="description" content="{{ summary }}">
<meta property="og:site_name" content="Épingle">
<meta property="og:type" content="website">
<meta property="og:locale" content="{{ t("en_GB", "fr_FR") }}">
<meta property="og:url" content="{{ public_url }}/share/{{ event.id }}">
<meta property="og:title" content="{{ page_title }}">
<meta property="og:description" content="{{ summary }}">
<meta property="og:image" content="{{ public_url }}{{ event.poster_url }}">
<meta name="twitter:card" content="summary_large_image">
<style>
  body::before { content: ""; position: absolute; inset: 0 0 auto; height: 480px; opacity: .45;
    background: url("{{ event.poster_thumbnail_url }}") center / cover; filter: blur(60px);
    mask-image: linear-gradient(#000 30%, transparent); }
  main { position: relative; padding-top: 24px; text-align: left; }
  header { margin-bottom: 20px; }
  h1 { margin-bottom: 4px; }
  .poster { display: block; max-width: 100%; max-height: 300px; margin: 0 auto 24px;
    border-radius: 16px; box-shadow: 0 20px 48px #0009; }
  .poster.cancelled { filter: grayscale(1); }
  .notice { margin-bottom: 16px; padding: 10px 16px; border: 1px solid; border-radius: 16px;
    font-weight: 600; text-align: center; }
  .notice.cancelled { color: #FF7A70; }
  .type, dt { font-size: 12px; font-weight: 600; letter-spacing: .08em; text-transform: uppercase; }
  .type { margin-bottom: 4px; color: #FF8F66; }
  dl { margin: -8px 0 20px; padding: 2px 16px 14px; border: 1px solid #2A272E; border-radius: 16px;
    background: #1A181D; }
  dt { margin: 12px 0 2px; color: #9A939C; }
  dd { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 12px; margin: 0;
    font-variant-numeric: tabular-nums; }
  .details { color: #CBC4C8; white-space: pre-line; }
  .button { position: sticky; bottom: 16px; text-align: center; box-shadow: 0 8px 24px 12px #0D0C0E; }
</style>
{% endblock %}
{% block content %}
<img class="poster {{ event.status }}" src="{{ event.poster_url }}" alt="{{ t("Poster: ", "Affiche\u00a0: ") ~ title }}">
{% if is_cancelled %}
<p class="notice cancelled">{{ t("This event has been cancelled", "Cet événement est annulé") }}</p>
{% elif has_ended %}
<p class="notice">{{ t("This event has ended", "Cet événement est terminé") }}</p>
{% endif %}
<p class="type">{{ type_label }}</p>
<h1>{{ title }}</h1>
<p>{{ event.brand.name }}</p>
<dl>
  <dt>{{ t("Hours (Paris time)", "Horaires (heure de Paris)") }}</dt>
  {% for session in sessions %}
  {% set tag = "s" if is_cancelled else "span" %}
  <dd><{{ tag }}>{{ session.date }}</{{ tag }}> <{{ tag }}>{{ session.hours }}</{{ tag }}></dd>
  {% endfor %}
  {% if unlisted_session_count %}
  <dd class="details">{{ unlisted_session_count }} {{ t("more in the app", "de plus dans l’application") }}</dd>
  {% endif %}
  <dt>{{ t("Address", "Adresse") }}</dt>
  <dd>{{ address }}</dd>
  <dt>{{ t("Entry", "Entrée") }}</dt>
  <dd>{{ entry }}</dd>
  {% if event.entry_details %}
  <dd class="details">{{ event.entry_details }}</dd>
  {% endif %}
</dl>
{% if description %}
<p class="details">{{ description }}</p>
{% endif %}
<a class="button" href="{{ app_url }}">{{ t("Open in Épingle", "Ouvrir dans Épingle") }}</a>
{% endblock %}
