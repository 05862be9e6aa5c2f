<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>{{ title }} · {{ family.name }}</title>
<style>
  body { max-width: 62rem; margin: 0 auto; padding: 1.5rem; font: 16px/1.45 system-ui, sans-serif; color: #10242a; }
  h1 { margin: 1rem 0 0.25rem; }
  h2 { margin: 2rem 0 0.5rem; break-after: avoid; }
  a { color: #0a6871; }
  nav { display: flex; flex-wrap: wrap; gap: 1rem; font-weight: 600; }
  article { padding: 0.6rem 0; border-top: 1px solid #dce6e9; }
  article, tr { break-inside: avoid; }
  article p { margin: 0; }
  img { max-width: 14rem; max-height: 14rem; margin: 0.4rem 0.4rem 0 0; border-radius: 8px; }
  table { width: 100%; border-collapse: collapse; font-size: 0.875rem; }
  th, td { padding: 0.4rem 0.6rem 0.4rem 0; border-top: 1px solid #dce6e9; text-align: left; vertical-align: top; }
  .detail { color: #526b74; font-size: 0.875rem; }
  .text { white-space: pre-wrap; overflow-wrap: anywhere; }
  @media print {
    body { max-width: none; padding: 0; font-size: 11pt; }
    table { font-size: 8pt; }
    nav { display: none; }
  }
</style>
</head>
<body>
<nav>
  <a href="index.html">Your copy</a>
  {% for area, page_title in page_titles.items() %}
  <a href="{{ area }}.html">{{ page_title }}</a>
  {% endfor %}
</nav>
<h1>{{ title }}</h1>
<p class="detail">
  {{ family.name }}. Exported from Porchlight for {{ formatter.get_member_name(member.user_id) }} on
  {{ formatter.format_instant(exported_at) }}. Times are in {{ family.time_zone }}.
</p>
{% block content %}{% endblock %}
</body>
</html>
