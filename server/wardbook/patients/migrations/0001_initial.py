import uuid

import django.contrib.postgres.indexes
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
            name="PatientIdSequence",
            fields=[
                (
                    "facility",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="facilities.facility",
                    ),
                ),
                ("last_number", models.PositiveIntegerField(default=0)),
            ],
        ),
        migrations.CreateModel(
            name="Patient",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("org_patient_id", models.CharField(max_length=50)),
                ("abha", models.CharField(max_length=14, null=True)),
                ("name", models.CharField(max_length=200)),
                (
                    "sex",
                    models.CharField(
                        choices=[("male", "Male"), ("female", "Female"), ("other", "Other")]
                    ),
                ),
                ("birth_date", models.DateField()),
                ("is_birth_date_estimated", models.BooleanField(default=False)),
                ("mobile", models.CharField(max_length=10, null=True)),
                ("address", models.TextField(blank=True)),
                ("allergies", models.TextField(blank=True)),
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
            ],
            options={
                "indexes": [
                    models.Index(fields=["facility", "mobile"], name="patient_mobile"),
                    django.contrib.postgres.indexes.GinIndex(
                        django.contrib.postgres.indexes.OpClass(
                            django.db.models.functions.text.Upper("name"), name="gin_trgm_ops"
                        ),
                        name="patient_name_trigrams",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        models.F("facility"),
                        django.db.models.functions.text.Upper("org_patient_id"),
                        name="patient_unique_org_patient_id",
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("abha__isnull", False)),
                        fields=("facility", "abha"),
                        name="patient_unique_abha",
                    ),
                ],
            },
        ),
    ]
