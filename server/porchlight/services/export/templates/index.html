{% extends "base.html" %}
{% block content %}
<p>This is a copy of everything you could see in Porchlight. Each page opens in a browser and can be printed.</p>
<ul>
  {% for area, page_title in page_titles.items() %}
  <li><a href="{{ area }}.html">{{ page_title }}</a></li>
  {% endfor %}
</ul>
<p>
  Photos, receipts and documents are in the <strong>files</strong> folder. The <strong>data</strong> folder has every
  record, and the history of changes, in a format that other programs can read (JSON).
</p>
{% endblock %}
