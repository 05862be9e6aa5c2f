{# The tokens of LOOK.md. Printed pages are always light. #}
{% for weight, encoded_font in encoded_font_by_weight.items() %}
@font-face { font-family: Nunito; font-weight: {{ weight }}; src: url(data:font/woff2;base64,{{ encoded_font }}); }
{% endfor %}
:root {
  --background: #eff6f7; --surface: #fff; --border: #dce6e9; --text: #10242a; --neutral: #526b74;
  --primary: #0a6871; --primary-tint: #d9f0f1; --on-primary: #fff; --warning-tint: #fff0d1;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0d1a1e; --surface: #17282d; --border: #2a3f45; --text: #f1f7f8; --neutral: #9bb1b8;
    --primary: #66cbd2; --primary-tint: #163c41; --on-primary: #06282c; --warning-tint: #41330f;
    color-scheme: dark;
  }
}
body { background: var(--background); color: var(--text); font: 1.0625rem/1.45 Nunito, system-ui, sans-serif; }
h1 { font-size: 1.7rem; line-height: 1.25; }
a { color: var(--primary); }
.detail { color: var(--neutral); font-size: 0.875rem; }
