{% extends "export/base.html" %}
{% block content %}
<article>
<p><strong>Pages to read and print</strong></p>
<p>This is a copy of everything you could see in Porchlight. Choose a page above. It works without a connection.</p>
</article>
<article>
<p><strong>Photos, receipts and documents</strong></p>
<p>They are in the “files” folder, beside this page.</p>
</article>
<article>
<p><strong>Every record, and the history of changes</strong></p>
<p>They are in the “data” folder, in a format that other programs can read (JSON).</p>
</article>
{% endblock %}
