<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Outbox · Épingle</title>
  <style>
    body { max-width: 640px; margin: 0 auto; padding: 24px 16px; background: #0D0C0E;
      color: #F6F2EC; font: 15px/1.5 system-ui, sans-serif; }
    p, small { color: #9A939C; }
    details { margin-bottom: 12px; border: 1px solid #2A272E; border-radius: 16px; overflow: hidden; }
    summary { padding: 12px 16px; background: #1A181D; cursor: pointer; }
    iframe { display: block; width: 100%; height: 460px; border: 0; }
  </style>
</head>
<body>
  <h1>Outbox</h1>
  <p>Mail that the development server would have sent, newest first. Reload to see new messages.
    Sign in with any address; {{ editor_email }} is an editor.</p>
  {% for email in emails %}
  <details {% if loop.first %}open{% endif %}>
    <summary>{{ email.subject }} <small>to {{ email.recipient }}</small></summary>
    <iframe title="{{ email.subject }}" sandbox="allow-top-navigation-by-user-activation"
      srcdoc="{{ email.html }}&lt;base target=_top&gt;"></iframe>
  </details>
  {% else %}
  <p>No messages yet.</p>
  {% endfor %}
</body>
</html>
