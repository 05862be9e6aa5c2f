{% extends "export/base.html" %}
{% block style %}
  @page { size: landscape; }
  body { max-width: 76rem; }
  td:first-child, td:nth-last-child(2) { white-space: nowrap; }
{% endblock %}
{% block content %}
<h2>Balance</h2>
{% for balance in balances %}
<article>
  {{ formatter.get_member_name(balance.debtor_id) }} owes {{ formatter.get_member_name(balance.creditor_id) }}
  {{ format_amount(balance.amount, balance.currency) }}
</article>
{% else %}
<article>Nothing is owed.</article>
{% endfor %}
<h2>All expenses</h2>
<div class="table" tabindex="0">
<table>
<thead><tr>{% for column_title in column_titles %}<th>{{ column_title }}</th>{% endfor %}<th>Receipt</th></tr></thead>
<tbody>
{% for expense in expenses %}
{% set receipt_name = formatter.file_names.get(expense.receipt_url) %}
<tr>
{% for cell in format_cells(expense, formatter.names) %}<td>{{ cell }}</td>{% endfor %}
<td>{% if receipt_name %}<a href="{{ receipt_name }}">Open</a>{% endif %}</td>
</tr>
{% endfor %}
</tbody>
</table>
</div>
{% endblock %}
