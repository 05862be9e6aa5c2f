{% extends "export/base.html" %}
{% block content %}
{% macro show_event(event, shows_repeat=false) %}
<article>
<p class="detail">
  {% if event.all_day %}
  {{ formatter.format_date(event.start_date) }}
  {% if event.end_date != event.start_date %}to {{ formatter.format_date(event.end_date) }}{% endif %}
  {% else %}
  {{ formatter.format_instant(event.start_at) }} to {{ formatter.format_instant(event.end_at) }}
  {% endif %}
  {% if shows_repeat and event.repeat == "weekly" %}
  · Every week{% if event.repeat_until %} until {{ formatter.format_date(event.repeat_until) }}{% endif %}
  {% endif %}
  {% for detail in [formatter.format_children(event.child_ids), formatter.home_labels.get(event.home)] if detail %}
  · {{ detail }}
  {% endfor %}
</p>
<p class="text" dir="auto"><strong>{{ event.title }}</strong></p>
{% if event.notes %}<p class="text" dir="auto">{{ event.notes }}</p>{% endif %}
</article>
{% endmacro %}
{% for month, items in months %}
<h2>{{ month.strftime("%B %Y") }}</h2>
{% for item in items %}
{% if item.occurrence %}
{{ show_event(item.occurrence) }}
{% else %}
<article>
<p class="detail">
  {{ formatter.format_instant(item.handover.handover_at) }}
  {% if item.handover.location %}· {{ item.handover.location }}{% endif %}
</p>
<p>Handover: {{ formatter.format_children(item.handover.child_ids) }} to {{ formatter.home_labels[item.handover.to_home] }}</p>
</article>
{% endif %}
{% endfor %}
{% endfor %}
{% for event in other_events %}
{% if loop.first %}<h2>Events that start in other years</h2>{% endif %}
{{ show_event(event, shows_repeat=true) }}
{% endfor %}
{% endblock %}
