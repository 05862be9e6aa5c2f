<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Your Porchlight invite</title>
<style>
  {% include "theme.css" %}
  body { max-width: 22rem; margin: 10vh auto 2rem; padding: 0 1.5rem; text-align: center; }
  .mark { width: 15rem; max-width: 100%; }
  .code { margin: 1.5rem 0 1rem; padding: 1rem; border-radius: 18px; background: var(--surface); }
  .code strong { display: block; font-size: 1.7rem; letter-spacing: 0.12em; user-select: all; }
  a { display: block; margin-bottom: 1.5rem; padding: 0.9rem; border-radius: 2rem; background: var(--primary);
    color: var(--on-primary); font-weight: 800; text-decoration: none; }
  a:active { opacity: 0.8; }
</style>
</head>
<body>
<main>
  {% include "mark.svg" %}
  <h1>You're invited to join a family on Porchlight</h1>
  <p class="code"><span class="detail">Your invite code</span> <strong>{{ code[:4] }}-{{ code[4:] }}</strong></p>
  <a href="porchlight://join/{{ code }}">Open Porchlight</a>
  <p>New to Porchlight? Install it from your phone's app store, then choose “Join with a code”. Joining is free.</p>
</main>
</body>
</html>
