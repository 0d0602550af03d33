{% extends "documents/letterhead.html" %}
{% load currency %}

{% block style %}
{{ block.super }}
.totals { width: 250pt; margin: 10pt 0 0 auto; font-variant-numeric: tabular-nums; }
.totals p { display: flex; justify-content: space-between; padding: 1.5pt 0; }
.totals .total { margin-top: 4pt; padding-top: 5pt; border-top: 1pt solid; font-size: 13pt; font-weight: 700; }
.disclaimer { margin-top: 12pt; }
{% endblock %}

{% block title %}{% if visit.discharged_at %}Final{% else %}Interim{% endif %} statement of charges{% endblock %}

{% block content %}
<h2>Charges</h2>
<table>
  <thead>
    <tr><th>Date</th><th>Item</th><th class="number">Qty</th><th class="number">Rate</th><th class="number">Amount</th></tr>
  </thead>
  <tbody>
    {% for line in lines %}
    <tr>
      <td class="nowrap">{{ line.service_date|date:"j M Y" }}</td>
      <td>{% if line.is_discount %}Discount: {% elif line.source == "bed_day" %}Bed: {% elif line.source == "ot" %}OT: {% endif %}{{ line.description }}</td>
      <td class="number">{{ line.quantity }}</td>
      <td class="number">{{ line.amount|format_rupees }}</td>
      <td class="number">{{ line.total_amount|format_rupees }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endblock %}

{% block closing %}
<section class="panel totals">
  {% for heading, amount in subtotals %}
  <p><span>{{ heading }}</span><span>{{ amount|format_rupees }}</span></p>
  {% endfor %}
  <p class="total"><span>Total{% if not visit.discharged_at %} so far{% endif %}</span><span id="total-amount">{{ total_amount|format_rupees }}</span></p>
</section>
<p class="signature">For {{ facility.name }}</p>
<p class="disclaimer">
  This is not a tax invoice or a receipt. It lists charges only, without payments or advances.
  {% if not visit.discharged_at %}Charges continue until discharge.{% endif %}
</p>
{% endblock %}
