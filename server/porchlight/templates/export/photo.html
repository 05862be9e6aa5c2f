{% macro show_photo(file_name) -%}
{% if file_name %}<a href="{{ file_name }}"><img src="{{ file_name }}" alt="Photo"></a>{% endif %}
{%- endmacro %}
