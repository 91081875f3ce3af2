<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
</head>
<body style="margin:0;background:#0D0C0E">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#0D0C0E">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
        style="max-width:480px;table-layout:fixed;overflow-wrap:anywhere;font:16px/1.5 'IBM Plex Sans',Helvetica,Arial,sans-serif;color:#CBC4C8">
        <tr><td style="padding:0 4px 20px;font-size:22px;font-weight:700;color:#F6F2EC">
          <span style="color:#FF5C93" aria-hidden="true">●</span> Épingle
        </td></tr>
        <tr><td style="padding:24px;border:1px solid #2A272E;border-radius:22px;background:#1A181D">
          <h1 style="margin:0 0 12px;font-size:22px;line-height:28px;color:#F6F2EC">{% block heading %}{% endblock %}</h1>
          {% block content %}{% endblock %}
        </td></tr>
        <tr><td style="padding:20px 4px 0;font-size:13px;color:#9A939C">{% block footer %}{% endblock %}</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>
