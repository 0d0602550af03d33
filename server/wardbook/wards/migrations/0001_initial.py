import uuid

import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("facilities", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="WardType",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("name", models.CharField(max_length=200)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("general", "General"),
                            ("icu", "Icu"),
                            ("ventilator", "Ventilator"),
                        ]
                    ),
                ),
                ("daily_rate", models.DecimalField(decimal_places=2, max_digits=9)),
                ("vitals_interval_hours", models.PositiveSmallIntegerField(null=True)),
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
            name="Ward",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("name", models.CharField(db_collation="numeric_order", max_length=200)),
                ("active", models.BooleanField(default=True)),
                (
                    "facility",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.facility",
                    ),
                ),
                (
                    "ward_type",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="wards",
                        to="wards.wardtype",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="WardTypeRate",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("daily_rate", models.DecimalField(decimal_places=2, max_digits=9)),
                ("effective_from", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "ward_type",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="rates",
                        to="wards.wardtype",
                    ),
                ),
            ],
            options={
                "ordering": ["effective_from", "id"],
            },
        ),
        migrations.CreateModel(
            name="Bed",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("label", models.CharField(db_collation="numeric_order", max_length=50)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("free", "Free"),
                            ("occupied", "Occupied"),
                            ("cleaning", "Cleaning"),
                            ("blocked", "Blocked"),
                        ],
                        default="free",
                    ),
                ),
                ("status_changed_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("block_reason", models.TextField(blank=True)),
                ("last_blocked_at", models.DateTimeField(null=True)),
                ("active", models.BooleanField(default=True)),
                (
                    "facility",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.facility",
                    ),
                ),
                (
                    "ward",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="beds",
                        to="wards.ward",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        models.F("ward"),
                        django.db.models.functions.text.Lower("label"),
                        name="bed_unique_label",
                    )
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="wardtype",
            constraint=models.UniqueConstraint(
                models.F("facility"),
                django.db.models.functions.text.Lower("name"),
                name="ward_type_unique_name",
            ),
        ),
        migrations.AddConstraint(
            model_name="ward",
            constraint=models.UniqueConstraint(
                models.F("facility"),
                django.db.models.functions.text.Lower("name"),
                name="ward_unique_name",
            ),
        ),
        migrations.AddField(
            model_name="bed",
            name="status_before_block",
            field=models.CharField(
                choices=[
                    ("free", "Free"),
                    ("occupied", "Occupied"),
                    ("cleaning", "Cleaning"),
                    ("blocked", "Blocked"),
                ],
                default="free",
            ),
        ),
    ]
