from django.contrib.postgres.operations import BtreeGistExtension, CreateCollation, TrigramExtension
from django.db import migrations


class Migration(migrations.Migration):
    initial = True

    run_before = [("accounts", "0001_initial")]

    operations = [
        BtreeGistExtension(),
        TrigramExtension(),
        CreateCollation("numeric_order", provider="icu", locale="und-u-kn-true"),
    ]
