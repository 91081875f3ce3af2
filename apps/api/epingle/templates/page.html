<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#0D0C0E">
  <link rel="icon" href="data:,">
  <title>{% block title %}{% endblock %} · Épingle</title>
  <style>
    * { box-sizing: border-box; }
    [hidden] { display: none !important; }
    body { margin: 0; min-height: 100vh; display: grid; place-items: center; color-scheme: dark;
      background: radial-gradient(120% 50% at 50% 0, #2b1420, #0D0C0E) no-repeat #0D0C0E;
      color: #F6F2EC; font: 16px/1.5 "IBM Plex Sans", system-ui, sans-serif; }
    main { width: 100%; max-width: 420px; padding: 32px 24px; text-align: center;
      overflow-wrap: anywhere; }
    header { display: flex; gap: 8px; align-items: center; justify-content: center;
      margin-bottom: 32px; font-size: 22px; font-weight: 700; }
    h1 { margin: 0 0 12px; font-size: 28px; line-height: 1.2; }
    p { margin: 0 0 24px; color: #CBC4C8; }
    .button { display: block; width: 100%; padding: 14px 20px; border: 0; border-radius: 16px;
      background: linear-gradient(90deg, #FF5C93, #FF8F66); color: #22040F; font: inherit;
      font-weight: 600; text-decoration: none; cursor: pointer; }
    .footnote { margin: 24px 0 0; font-size: 13px; color: #9A939C; }
  </style>
  {% block head %}{% endblock %}
</head>
<body>
  <main>
    <header>
      <svg width="30" height="30" viewBox="0 0 32 32" aria-hidden="true">
        <linearGradient id="accent" x2="1" y2="1">
          <stop stop-color="#FF5C93"/><stop offset="1" stop-color="#FF8F66"/>
        </linearGradient>
        <path d="M17 13.4 18.6 15 6.2 26.8 3 29 5.2 25.8Z" fill="#F6F2EC"/>
        <circle cx="21" cy="11" r="8" fill="url(#accent)"/>
      </svg>
      Épingle
    </header>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
