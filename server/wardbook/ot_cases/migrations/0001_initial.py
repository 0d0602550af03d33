import uuid

import django.contrib.postgres.constraints
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.db import migrations, models

import wardbook.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("facilities", "0001_initial"),
        ("visits", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="OtRoom",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("name", models.CharField(db_collation="numeric_order", max_length=200)),
                (
                    "status",
                    models.CharField(
                        choices=[("free", "Free"), ("in_use", "In Use"), ("blocked", "Blocked")],
                        default="free",
                    ),
                ),
                ("block_reason", models.TextField(blank=True)),
                ("hourly_rate", models.DecimalField(decimal_places=2, max_digits=9)),
                ("active", models.BooleanField(default=True)),
                (
                    "facility",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.facility",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="OtCase",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("procedure", models.TextField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("requested", "Requested"),
                            ("scheduled", "Scheduled"),
                            ("in_progress", "In Progress"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="requested",
                    ),
                ),
                ("scheduled_at", models.DateTimeField(null=True)),
                ("duration_minutes", models.PositiveSmallIntegerField(default=60)),
                ("scheduled_end_at", models.DateTimeField(null=True)),
                ("started_at", models.DateTimeField(null=True)),
                ("ended_at", models.DateTimeField(null=True)),
                ("notes", models.TextField(blank=True)),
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
                    "facility",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.facility",
                    ),
                ),
                (
                    "surgeon",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.staffprofile",
                    ),
                ),
                (
                    "visit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="ot_cases",
                        to="visits.visit",
                    ),
                ),
                (
                    "ot_room",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="cases",
                        to="ot_cases.otroom",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="otroom",
            constraint=models.UniqueConstraint(
                models.F("facility"),
                django.db.models.functions.text.Lower("name"),
                name="ot_room_unique_name",
            ),
        ),
        migrations.AddConstraint(
            model_name="otcase",
            constraint=django.contrib.postgres.constraints.ExclusionConstraint(
                condition=models.Q(("status__in", ["scheduled", "in_progress"])),
                expressions=[
                    ("ot_room", "="),
                    (wardbook.core.models.TimestampRange("scheduled_at", "scheduled_end_at"), "&&"),
                ],
                name="ot_case_no_room_overlap",
            ),
        ),
        migrations.AddConstraint(
            model_name="otcase",
            constraint=django.contrib.postgres.constraints.ExclusionConstraint(
                condition=models.Q(("status__in", ["scheduled", "in_progress"])),
                expressions=[
                    ("visit", "="),
                    (wardbook.core.models.TimestampRange("scheduled_at", "scheduled_end_at"), "&&"),
                ],
                name="ot_case_no_visit_overlap",
            ),
        ),
        migrations.AddConstraint(
            model_name="otcase",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "in_progress")),
                fields=("ot_room",),
                name="ot_case_one_in_progress_per_room",
            ),
        ),
        migrations.AddConstraint(
            model_name="otcase",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "in_progress")),
                fields=("visit",),
                name="ot_case_one_in_progress_per_visit",
            ),
        ),
        migrations.AddConstraint(
            model_name="otcase",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("status__in", ["scheduled", "in_progress"]), _negated=True),
                    models.Q(
                        ("ot_room__isnull", False),
                        ("scheduled_at__isnull", False),
                        ("scheduled_end_at__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="ot_case_slot_is_complete",
            ),
        ),
        migrations.AddIndex(
            model_name="otcase",
            index=models.Index(
                condition=models.Q(("status__in", ["requested", "scheduled", "in_progress"])),
                fields=["facility", "status"],
                name="ot_case_open",
            ),
        ),
        migrations.AddIndex(
            model_name="otcase",
            index=models.Index(fields=["facility", "scheduled_at"], name="ot_case_scheduled_at"),
        ),
        migrations.AddIndex(
            model_name="otcase",
            index=models.Index(fields=["facility", "ended_at"], name="ot_case_ended_at"),
        ),
    ]
