from rest_framework import serializers


class VitalsLimitSerializer(serializers.Serializer):
    min_value = serializers.IntegerField()
    max_value = serializers.IntegerField()


class VitalsLimitsSerializer(serializers.Serializer):
    pulse = VitalsLimitSerializer()
    sys_bp = VitalsLimitSerializer()
    dia_bp = VitalsLimitSerializer()
    temp_c = VitalsLimitSerializer()
    spo2 = VitalsLimitSerializer()
    resp_rate = VitalsLimitSerializer()


class ScoreBandSerializer(serializers.Serializer):
    """Applies from `min_value` up to the `min_value` of the next band."""

    min_value = serializers.FloatField()
    score = serializers.IntegerField()


class ScoreBandsSerializer(serializers.Serializer):
    resp_rate = ScoreBandSerializer(many=True)
    spo2_scale_1 = ScoreBandSerializer(many=True)
    spo2_scale_2_on_air = ScoreBandSerializer(many=True)
    spo2_scale_2_on_oxygen = ScoreBandSerializer(many=True)
    sys_bp = ScoreBandSerializer(many=True)
    pulse = ScoreBandSerializer(many=True)
    temp_c = ScoreBandSerializer(many=True)


class VitalsRulesSerializer(serializers.Serializer):
    """What the app needs to validate, flag and score vitals with no network."""

    limits = VitalsLimitsSerializer()
    score_bands = ScoreBandsSerializer()
    oxygen_score = serializers.IntegerField()
    altered_consciousness_score = serializers.IntegerField()
    min_scored_age_years = serializers.IntegerField()
    red_spo2_below = serializers.IntegerField()
    red_pulse_above = serializers.IntegerField()
    red_score = serializers.IntegerField()
    amber_score = serializers.IntegerField()
    medium_risk_score = serializers.IntegerField()
    high_risk_score = serializers.IntegerField()
    max_hours_before_admission = serializers.IntegerField()
    max_minutes_ahead = serializers.IntegerField()
