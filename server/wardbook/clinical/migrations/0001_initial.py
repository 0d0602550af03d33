import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("facilities", "0001_initial"),
        ("visits", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ClinicalNote",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("text", models.TextField()),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("progress", "Progress"),
                            ("procedure", "Procedure"),
                            ("transfer", "Transfer"),
                            ("discharge", "Discharge"),
                        ]
                    ),
                ),
                ("written_at", models.DateTimeField()),
                ("edited_at", models.DateTimeField(null=True)),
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
                    "corrects_note",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="corrections",
                        to="clinical.clinicalnote",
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
                    "visit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="notes",
                        to="visits.visit",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Complaint",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("text", models.TextField()),
                ("onset", models.DateField(null=True)),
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
                    "facility",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.facility",
                    ),
                ),
                (
                    "visit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="complaints",
                        to="visits.visit",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="NoteRevision",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("text", models.TextField()),
                (
                    "note",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="revisions",
                        to="clinical.clinicalnote",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Vitals",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("pulse", models.PositiveSmallIntegerField(null=True)),
                ("sys_bp", models.PositiveSmallIntegerField(null=True)),
                ("dia_bp", models.PositiveSmallIntegerField(null=True)),
                ("temp_c", models.DecimalField(decimal_places=2, max_digits=4, null=True)),
                ("spo2", models.PositiveSmallIntegerField(null=True)),
                ("resp_rate", models.PositiveSmallIntegerField(null=True)),
                ("is_on_oxygen", models.BooleanField(null=True)),
                (
                    "consciousness_level",
                    models.CharField(
                        choices=[
                            ("alert", "Alert"),
                            ("confused", "Confused"),
                            ("voice", "Voice"),
                            ("pain", "Pain"),
                            ("unresponsive", "Unresponsive"),
                        ],
                        null=True,
                    ),
                ),
                ("taken_at", models.DateTimeField()),
                ("entered_in_error_at", models.DateTimeField(null=True)),
                ("entered_in_error_reason", models.TextField(blank=True)),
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
                    "entered_in_error_by",
                    models.ForeignKey(
                        db_index=False,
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
                    "visit",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="vitals",
                        to="visits.visit",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["visit", "-taken_at"], name="vitals_visit_taken_at")
                ],
            },
        ),
        migrations.CreateModel(
            name="LatestVitals",
            fields=[
                ("pulse", models.PositiveSmallIntegerField(null=True)),
                ("sys_bp", models.PositiveSmallIntegerField(null=True)),
                ("dia_bp", models.PositiveSmallIntegerField(null=True)),
                ("temp_c", models.DecimalField(decimal_places=2, max_digits=4, null=True)),
                ("spo2", models.PositiveSmallIntegerField(null=True)),
                ("resp_rate", models.PositiveSmallIntegerField(null=True)),
                ("is_on_oxygen", models.BooleanField(null=True)),
                (
                    "consciousness_level",
                    models.CharField(
                        choices=[
                            ("alert", "Alert"),
                            ("confused", "Confused"),
                            ("voice", "Voice"),
                            ("pain", "Pain"),
                            ("unresponsive", "Unresponsive"),
                        ],
                        null=True,
                    ),
                ),
                (
                    "visit",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="latest_vitals",
                        serialize=False,
                        to="visits.visit",
                    ),
                ),
                ("taken_at", models.DateTimeField()),
                ("flags", models.JSONField(default=dict)),
                ("flag", models.CharField(choices=[("red", "Red"), ("amber", "Amber")], null=True)),
                ("news2_score", models.PositiveSmallIntegerField(null=True)),
                (
                    "news2_risk",
                    models.CharField(
                        choices=[
                            ("low", "Low"),
                            ("low_medium", "Low Medium"),
                            ("medium", "Medium"),
                            ("high", "High"),
                        ],
                        null=True,
                    ),
                ),
                ("news2_taken_at", models.DateTimeField(null=True)),
                ("previous_news2_score", models.PositiveSmallIntegerField(null=True)),
                ("older_value_times", models.JSONField(db_default={}, default=dict)),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
