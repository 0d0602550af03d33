{% extends "documents/base.html" %}
{% load document_formats %}

{% block style %}{% include "documents/letterhead.css" %}{% endblock %}

{% block body %}
<header>
  {% if logo_data_uri %}<img src="{{ logo_data_uri }}" alt="">{% endif %}
  <div>
    <p class="facility-name">{{ facility.name }}</p>
    <p class="secondary">{{ facility.type }} · {{ facility.city }}, {{ facility.state }} · Licence no. {{ facility.licence_no }}</p>
  </div>
</header>

<div class="title">
  <h1>{% block title %}{% endblock %}</h1>
  {% block badge %}{% endblock %}
</div>

<section class="panel">
  <p class="patient-name">{{ patient.name }}</p>
  <dl class="details">
    <div><dt>Patient ID</dt><dd>{{ patient.org_patient_id }}</dd></div>
    <div><dt>Age and sex</dt><dd>{{ age|format_age }}, {{ patient.sex }}</dd></div>
    <div><dt>Doctor</dt><dd>{{ visit.primary_doctor.name }}</dd></div>
    <div><dt>Admitted</dt><dd>{{ visit.admitted_at|format_timestamp }}</dd></div>
    <div><dt>{% if visit.discharge_type == "death" %}Died{% else %}Discharged{% endif %}</dt><dd>{% if visit.discharged_at %}{{ visit.discharged_at|format_timestamp }}{% else %}Still admitted{% endif %}</dd></div>
    <div><dt>Stay</dt><dd>{{ visit.day_count }} day{{ visit.day_count|pluralize }} · {{ visit.ward.name }}, {{ visit.bed.label }}</dd></div>
    {% if patient.mobile %}<div><dt>Mobile</dt><dd>{{ patient.mobile|slice:":5" }} {{ patient.mobile|slice:"5:" }}</dd></div>{% endif %}
    {% if patient.abha %}<div><dt>ABHA</dt><dd>{{ patient.abha|format_abha }}</dd></div>{% endif %}
    {% if patient.address %}<div><dt>Address</dt><dd>{{ patient.address }}</dd></div>{% endif %}
  </dl>
</section>

{% block content %}{% endblock %}

<div class="unbroken">
  {% block closing %}{% endblock %}
  <footer>{{ patient.name }} · ID {{ patient.org_patient_id }} · Printed on {{ printed_at|format_timestamp }} by {{ printed_by.name }}</footer>
</div>
{% endblock %}
