{% extends "export/base.html" %}
{% block content %}
{% for document in documents %}
<article>
<p class="text"><a href="{{ formatter.file_names.get(document.file_url, '') }}">{{ document.title }}</a></p>
<p class="detail">
  {% if formatter.format_children([document.child_id]) %}{{ formatter.format_children([document.child_id]) }} ·{% endif %}
  Added by {{ formatter.get_member_name(document.created_by) }} · {{ formatter.format_instant(document.created_at) }}
</p>
</article>
{% else %}
<p>There are no documents.</p>
{% endfor %}
{% endblock %}
