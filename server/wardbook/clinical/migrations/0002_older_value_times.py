from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("clinical", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="latestvitals",
            name="older_value_times",
            field=models.JSONField(db_default={}, default=dict),
        ),
    ]
