import uuid

import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("facilities", "0001_initial"),
        ("ot_cases", "0001_initial"),
        ("visits", "0001_initial"),
        ("wards", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="PriceItem",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("code", models.CharField(max_length=50)),
                ("name", models.CharField(max_length=200)),
                ("amount", models.DecimalField(decimal_places=2, max_digits=9)),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("admission", "Admission"),
                            ("bed", "Bed"),
                            ("procedure", "Procedure"),
                            ("other", "Other"),
                        ]
                    ),
                ),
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
            name="ChargeLine",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "source",
                    models.CharField(
                        choices=[
                            ("admission", "Admission"),
                            ("bed_day", "Bed Day"),
                            ("ot", "Ot"),
                            ("manual", "Manual"),
                        ]
                    ),
                ),
                ("description", models.TextField()),
                ("amount", models.DecimalField(decimal_places=2, max_digits=9)),
                ("quantity", models.PositiveIntegerField(default=1)),
                ("service_date", models.DateField()),
                ("voided_at", models.DateTimeField(null=True)),
                ("void_reason", models.TextField(blank=True)),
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
                    "ot_case",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="charge_lines",
                        to="ot_cases.otcase",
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
                    "visit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="charge_lines",
                        to="visits.visit",
                    ),
                ),
                (
                    "voided_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="facilities.staffprofile",
                    ),
                ),
                (
                    "ward",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="wards.ward",
                    ),
                ),
                (
                    "price_item",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="billing.priceitem",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="priceitem",
            constraint=models.UniqueConstraint(
                models.F("facility"),
                django.db.models.functions.text.Upper("code"),
                name="price_item_unique_code",
            ),
        ),
        migrations.AddConstraint(
            model_name="priceitem",
            constraint=models.UniqueConstraint(
                condition=models.Q(("active", True), ("category", "admission")),
                fields=("facility",),
                name="price_item_one_active_admission",
            ),
        ),
        migrations.AddIndex(
            model_name="chargeline",
            index=models.Index(
                fields=["facility", "service_date"], name="charge_line_service_date"
            ),
        ),
        migrations.AddConstraint(
            model_name="chargeline",
            constraint=models.UniqueConstraint(
                condition=models.Q(("source", "bed_day"), ("voided_at", None)),
                fields=("visit", "service_date"),
                name="charge_line_one_bed_day_per_date",
            ),
        ),
        migrations.AddConstraint(
            model_name="chargeline",
            constraint=models.CheckConstraint(
                condition=models.Q(("quantity__gt", 0)), name="charge_line_positive_quantity"
            ),
        ),
        migrations.AddField(
            model_name="chargeline",
            name="original_discount",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="billing.chargeline",
            ),
        ),
    ]
