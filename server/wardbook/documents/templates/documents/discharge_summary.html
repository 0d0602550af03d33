{% extends "documents/letterhead.html" %}
{% load document_formats %}

{% block style %}
{{ block.super }}
.columns { display: grid; grid-template-columns: 2fr 1fr; gap: 12pt; }
.diagnosis { font-size: 11pt; font-weight: 500; }
.entry + .entry { margin-top: 5pt; }
.vitals { display: grid; grid-template-columns: repeat(5, 1fr); gap: 8pt; }
.vitals dt { text-transform: none; letter-spacing: 0; font-size: 8.5pt; }
.advice { margin-top: 12pt; padding: 9pt 12pt; border: 1pt solid #1b2a4a; border-radius: 6pt; }
.advice h2 { margin-top: 0; }
{% endblock %}

{% block title %}{% if visit.discharge_type == "death" %}Death summary{% else %}Discharge summary{% endif %}{% endblock %}

{% block badge %}
<p>
  {% if visit.is_mlc %}<span class="badge alert">Medico-legal case</span>{% endif %}
  {% if visit.discharge_type == "routine" %}<span class="badge">Routine discharge</span>
  {% elif visit.discharge_type == "referred" %}<span class="badge">Referred</span>
  {% elif visit.discharge_type == "against_advice" %}<span class="badge alert">Left against medical advice</span>
  {% endif %}
</p>
{% endblock %}

{% block content %}
<div class="columns">
  <section>
    <h2>Diagnosis</h2>
    <p class="diagnosis typed-text">{{ visit.diagnosis|default:"Not recorded" }}</p>
  </section>
  <section>
    <h2>Allergies</h2>
    <p class="typed-text{% if patient.allergies %} alert{% endif %}">{{ patient.allergies|default:"None recorded" }}</p>
  </section>
</div>

{% if complaints %}
<h2>Complaints</h2>
{% for complaint in complaints %}
<p class="typed-text">{{ complaint.text }}{% if complaint.onset %} <span class="secondary">since {{ complaint.onset|date:"j M Y" }}</span>{% endif %}</p>
{% endfor %}
{% endif %}

{% if bed_assignments|length > 1 %}
<h2>Stay</h2>
<table>
  <thead><tr><th>Ward</th><th>Bed</th><th>From</th><th>To</th></tr></thead>
  <tbody>
    {% for assignment in bed_assignments %}
    <tr>
      <td>{{ assignment.bed.ward.name }}</td>
      <td>{{ assignment.bed.label }}</td>
      <td class="nowrap">{{ assignment.started_at|format_timestamp }}</td>
      <td class="nowrap">{{ assignment.ended_at|format_timestamp }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endif %}

{% if ot_cases %}
<h2>Procedures</h2>
{% for ot_case in ot_cases %}
<div class="entry">
  <p><strong>{{ ot_case.procedure }}</strong> <span class="secondary">{{ ot_case.started_at|format_timestamp }} · {{ ot_case.surgeon.name }}</span></p>
  <p class="typed-text">{{ ot_case.notes }}</p>
</div>
{% endfor %}
{% endif %}

{% if notes or visit.discharge_notes %}
<h2>Notes</h2>
{% for note in notes %}
<div class="entry">
  <p class="secondary">
    {{ note.written_at|format_timestamp }} · {{ note.author.name }}
    {% if note.corrects_note %}· Corrects the note of {{ note.corrects_note.written_at|format_timestamp }}{% endif %}
  </p>
  <p class="typed-text">{{ note.text }}</p>
</div>
{% endfor %}
{% if visit.discharge_notes %}
<div class="entry">
  <p class="secondary">{{ visit.discharged_at|format_timestamp }} · {{ visit.discharged_by.name }}</p>
  <p class="typed-text">{{ visit.discharge_notes }}</p>
</div>
{% endif %}
{% endif %}

{% if last_entries %}
<h2>Last vitals</h2>
<dl class="panel vitals unbroken">
  {% for measurement, entry in last_entries.items %}
  <div>
    {% if measurement == "pulse" %}<dt>Pulse</dt><dd>{{ entry.pulse }} /min</dd>
    {% elif measurement == "sys_bp" %}<dt>Blood pressure</dt><dd>{{ entry.sys_bp }}/{{ entry.dia_bp }} mmHg</dd>
    {% elif measurement == "temp_c" %}<dt>Temperature</dt><dd>{{ temperature|floatformat:1 }} °{{ facility.temperature_unit|first|upper }}</dd>
    {% elif measurement == "spo2" %}<dt>SpO₂</dt><dd>{{ entry.spo2 }}%{{ entry.is_on_oxygen|yesno:" on oxygen, on air," }}</dd>
    {% elif measurement == "resp_rate" %}<dt>Respiration</dt><dd>{{ entry.resp_rate }} /min</dd>
    {% endif %}
    <dd class="secondary">{{ entry.taken_at|date:"j M" }}, {{ entry.taken_at|date:"g:i A"|lower }}</dd>
  </div>
  {% endfor %}
</dl>
{% endif %}
{% endblock %}

{% block closing %}
{% if visit.discharge_type != "death" %}{% if visit.discharge_advice or visit.follow_up_date %}
<section class="advice">
  <h2>Advice and follow-up</h2>
  <p class="typed-text">{{ visit.discharge_advice }}</p>
  {% if visit.follow_up_date %}<p><strong>Come for follow-up on {{ visit.follow_up_date|date:"l, j M Y" }}.</strong></p>{% endif %}
</section>
{% endif %}{% endif %}
<div class="signature">
  <p><strong>{{ visit.primary_doctor.name }}</strong></p>
  {% if visit.primary_doctor.registration_no %}<p class="secondary">Registration no. {{ visit.primary_doctor.registration_no }}</p>{% endif %}
</div>
{% endblock %}
