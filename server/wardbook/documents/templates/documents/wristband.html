{% extends "documents/base.html" %}
{% load document_formats %}

{% block style %}
{# Black only, for thermal printers. The label is 1 pt short of the page, so rounding adds no blank page. #}
.label { display: flex; align-items: center; width: 282pt; height: 70pt; padding-right: 6pt; overflow: hidden; font-size: 7.5pt; line-height: 1.3; color: #000; }
.label img { flex: none; width: 70pt; height: 70pt; image-rendering: pixelated; }
.label div { min-width: 0; }
.label p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.label .name { font-size: 12pt; font-weight: 700; }
.label .long-name { max-height: 2.6em; font-size: 9pt; white-space: normal; }
{% endblock %}

{% block body %}
<div class="label">
  <img src="{{ qr_data_uri }}" alt="Patient QR code">
  <div>
    <p class="name{% if patient.name|length > 24 %} long-name{% endif %}">{{ patient.name }}</p>
    <p><strong>ID {{ patient.org_patient_id }}</strong> · {{ age|format_age }}, {{ patient.sex }}{% if patient.dob %} · Born {{ patient.dob|date:"j M Y" }}{% endif %}</p>
    {# A truncated list could be read as complete. #}
    {% if patient.allergies|length > 34 %}<p><strong>ALLERGIES: see chart</strong></p>
    {% elif patient.allergies %}<p><strong>ALLERGY: {{ patient.allergies }}</strong></p>
    {% endif %}
    <p>Admitted {{ visit.admitted_at|date:"j M Y" }} · {{ facility.name }}</p>
  </div>
</div>
{% endblock %}
