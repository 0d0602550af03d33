<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>{{ patient.org_patient_id }} · {{ facility.name }}</title>
  <style>
    @page { size: {{ page.width }}pt {{ page.height }}pt; margin: {{ page.margin }}pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      font-family: -apple-system, Roboto, "Noto Sans", sans-serif;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    {% block style %}{% endblock %}
  </style>
</head>
<body>{% block body %}{% endblock %}</body>
</html>
