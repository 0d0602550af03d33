import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("visits", "0001_initial"),
        ("wards", "0001_initial"),
    ]

    operations = [
        migrations.AlterField(
            model_name="bedassignment",
            name="ward_type",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="bed_assignments",
                to="wards.wardtype",
            ),
        ),
    ]
