import uuid

import django.contrib.postgres.constraints
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import wardbook.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("facilities", "0001_initial"),
        ("patients", "0001_initial"),
        ("wards", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Visit",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("active", "Active"),
                            ("discharged", "Discharged"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="active",
                    ),
                ),
                ("admitted_at", models.DateTimeField()),
                ("diagnosis", models.TextField(blank=True)),
                ("is_mlc", models.BooleanField(default=False)),
                (
                    "spo2_scale",
                    models.PositiveSmallIntegerField(
                        choices=[(1, "Scale 1"), (2, "Scale 2")], default=1
                    ),
                ),
                ("is_news2_excluded", models.BooleanField(default=False)),
                (
                    "daily_rate_override",
                    models.DecimalField(decimal_places=2, max_digits=9, null=True),
                ),
                ("charges_posted_through", models.DateField(null=True)),
                ("discharge_advised_at", models.DateTimeField(null=True)),
                ("discharged_at", models.DateTimeField(null=True)),
                ("discharge_recorded_at", models.DateTimeField(null=True)),
                (
                    "discharge_type",
                    models.CharField(
                        choices=[
                            ("routine", "Routine"),
                            ("against_advice", "Against Advice"),
                            ("referred", "Referred"),
                            ("death", "Death"),
                        ],
                        null=True,
                    ),
                ),
                ("discharge_notes", models.TextField(blank=True)),
                ("discharge_advice", models.TextField(blank=True)),
                ("follow_up_date", models.DateField(null=True)),
                ("cancelled_at", models.DateTimeField(null=True)),
                ("cancel_reason", models.TextField(blank=True)),
                (
                    "author",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.staffprofile",
                    ),
                ),
                (
                    "bed",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="wards.bed",
                    ),
                ),
                (
                    "discharged_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.staffprofile",
                    ),
                ),
                (
                    "facility",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.facility",
                    ),
                ),
                (
                    "nurses",
                    models.ManyToManyField(
                        related_name="nursed_visits", to="facilities.staffprofile"
                    ),
                ),
                (
                    "override_ward_type",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="wards.wardtype",
                    ),
                ),
                (
                    "patient",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="patients.patient",
                    ),
                ),
                (
                    "primary_doctor",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.staffprofile",
                    ),
                ),
                (
                    "ward",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="wards.ward",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="BedAssignment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("started_at", models.DateTimeField()),
                ("ended_at", models.DateTimeField(null=True)),
                ("is_cancelled", models.BooleanField(default=False)),
                (
                    "bed",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assignments",
                        to="wards.bed",
                    ),
                ),
                (
                    "ward_type",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="wards.wardtype",
                    ),
                ),
                (
                    "visit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="bed_assignments",
                        to="visits.visit",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                condition=models.Q(("status", "active")),
                fields=["facility", "ward"],
                name="visit_active",
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(fields=["facility", "admitted_at"], name="visit_admitted_at"),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(fields=["facility", "discharged_at"], name="visit_discharged_at"),
        ),
        migrations.AddConstraint(
            model_name="visit",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "active")),
                fields=("patient",),
                name="visit_one_active_per_patient",
            ),
        ),
        migrations.AddConstraint(
            model_name="visit",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "active")),
                fields=("bed",),
                name="visit_one_active_per_bed",
            ),
        ),
        migrations.AddConstraint(
            model_name="visit",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("status", "discharged"), _negated=True),
                    models.Q(("discharge_type__isnull", False), ("discharged_at__isnull", False)),
                    _connector="OR",
                ),
                name="visit_discharge_is_complete",
            ),
        ),
        migrations.AddConstraint(
            model_name="bedassignment",
            constraint=django.contrib.postgres.constraints.ExclusionConstraint(
                condition=models.Q(("is_cancelled", False)),
                expressions=[
                    ("bed", "="),
                    (wardbook.core.models.TimestampRange("started_at", "ended_at"), "&&"),
                ],
                name="bed_assignment_no_overlap",
            ),
        ),
        migrations.AddConstraint(
            model_name="bedassignment",
            constraint=models.UniqueConstraint(
                condition=models.Q(("ended_at", None)),
                fields=("visit",),
                name="bed_assignment_one_open_per_visit",
            ),
        ),
        migrations.AlterField(
            model_name="bedassignment",
            name="ward_type",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="wards.wardtype",
            ),
        ),
    ]
