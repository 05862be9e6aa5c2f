{% extends "export/base.html" %}
{% from "export/photo.html" import show_photo %}
{% block content %}
{% for entry in entries %}
<article>
<p class="detail">
  <strong>{{ formatter.format_children([entry.child_id]) }}</strong> · {{ entry.category.capitalize() }} ·
  {{ formatter.get_member_name(entry.created_by) }} · {{ formatter.format_instant(entry.created_at) }}
  {% if entry.edited_at %}· Edited {{ formatter.format_instant(entry.edited_at) }}{% endif %}
</p>
<p class="text" dir="auto">{{ entry.body }}</p>
{% for url in entry.photo_urls %}{{ show_photo(formatter.file_names.get(url)) }}{% endfor %}
</article>
{% else %}
<p>There are no updates.</p>
{% endfor %}
{% endblock %}
