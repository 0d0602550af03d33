from rest_framework import serializers

from wardbook.facilities.scoping import ChartFieldsMixin


class OccupancySerializer(serializers.Serializer):
    total_count = serializers.IntegerField()
    usable_count = serializers.IntegerField(help_text="Beds or rooms that are not blocked.")
    occupied_count = serializers.IntegerField()
    free_count = serializers.IntegerField()
    percent = serializers.IntegerField(allow_null=True, help_text="Null if usable_count is 0.")


class UnitOccupanciesSerializer(serializers.Serializer):
    general = OccupancySerializer()
    icu = OccupancySerializer()
    ventilator = OccupancySerializer()
    ot = OccupancySerializer()


class DashboardSerializer(ChartFieldsMixin):
    chart_fields = ("abnormal_count", "abnormal_bed_labels")

    occupancy = OccupancySerializer()
    units = UnitOccupanciesSerializer()
    active_visit_count = serializers.IntegerField()
    admitted_today_count = serializers.IntegerField()
    discharged_today_count = serializers.IntegerField()
    discharge_advised_count = serializers.IntegerField()
    pending_transfer_count = serializers.IntegerField()
    urgent_transfer_count = serializers.IntegerField()
    overdue_count = serializers.IntegerField()
    earliest_vitals_due_at = serializers.DateTimeField(allow_null=True)
    abnormal_count = serializers.IntegerField(required=False)
    abnormal_bed_labels = serializers.ListField(
        child=serializers.CharField(), required=False, help_text="The first few, in risk order."
    )
