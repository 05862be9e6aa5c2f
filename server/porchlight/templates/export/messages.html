{% extends "export/base.html" %}
{% from "export/photo.html" import show_photo %}
{% block content %}
{% for message in messages %}
{% if loop.changed(message.thread_id) %}
<h2>
  {% for user_id in message.pair_user_ids %}
  {{ formatter.get_member_name(user_id) }}{{ " and" if loop.first else "" }}
  {% else %}
  Everyone
  {% endfor %}
</h2>
{% endif %}
<article>
<p class="detail"><strong>{{ formatter.get_member_name(message.sender_id) }}</strong> · {{ formatter.format_instant(message.sent_at) }}</p>
<p class="text" dir="auto">{{ message.text }}</p>
{% if message.attachment_url %}{{ show_photo(formatter.file_names.get(message.attachment_url)) }}{% endif %}
</article>
{% else %}
<p>There are no messages.</p>
{% endfor %}
{% endblock %}
