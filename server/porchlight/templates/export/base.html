<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>{{ title }} · {{ family.name }}</title>
<style>
  {% include "theme.css" %}
  body { max-width: 48rem; margin: 0 auto; padding: 1.5rem 1rem; }
  header { display: flex; align-items: center; gap: 0.75rem; color: var(--primary); font-size: 1.3rem; font-weight: 800; }
  .mark { width: 4.5rem; }
  nav { display: flex; flex-wrap: wrap; gap: 0.5rem; margin: 1rem 0 1.5rem; }
  nav a { padding: 0.7rem 1rem; border-radius: 2rem; background: var(--primary-tint); font-size: 0.9375rem;
    font-weight: 800; text-decoration: none; }
  nav a[aria-current="page"] { background: var(--primary); color: var(--on-primary); }
  h1 { margin: 1rem 0 0; }
  h1 + p { margin-top: 0.25rem; }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.3rem; break-after: avoid; }
  article, .table { margin: 0.5rem 0; padding: 0.75rem 1rem; border-radius: 18px; background: var(--surface); }
  article, tr { break-inside: avoid; }
  article p { margin: 0; }
  img { max-width: 14rem; max-height: 14rem; margin: 0.5rem 0.5rem 0 0; border-radius: 14px; }
  .table { overflow-x: auto; }
  table { width: 100%; border-collapse: collapse; font-size: 0.875rem; }
  th, td { padding: 0.5rem 0.75rem 0.5rem 0; text-align: left; vertical-align: top; }
  td { border-top: 1px solid var(--border); }
  .text { white-space: pre-wrap; overflow-wrap: anywhere; }
  @media print {
    body { max-width: none; padding: 0; background: none; font-size: 11pt; }
    article, .table { margin: 0; padding: 0.5rem 0; border-top: 1px solid var(--border); border-radius: 0; }
    .table { overflow-x: visible; }
    table { font-size: 8pt; }
    nav { display: none; }
  }
  {% block style %}{% endblock %}
</style>
</head>
<body>
<header>{% include "mark.svg" %} Porchlight</header>
<nav>
  {% for page_name, page_title in [("index", "Your copy")] + page_titles.items() | list %}
  <a href="{{ page_name }}.html"{% if page_title == title %} aria-current="page"{% endif %}>{{ page_title }}</a>
  {% endfor %}
</nav>
<main>
<h1>{{ title }}</h1>
<p class="detail">
  {{ family.name }}. Exported for {{ formatter.get_member_name(member.user_id) }} on
  {{ formatter.format_instant(exported_at) }}. Times are in {{ family.time_zone }}.
</p>
{% block content %}{% endblock %}
</main>
</body>
</html>
