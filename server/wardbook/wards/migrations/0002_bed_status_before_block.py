from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("wards", "0001_initial"),
    ]

    operations = [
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
