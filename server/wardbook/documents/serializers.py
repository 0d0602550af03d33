from rest_framework import serializers


class PageLayoutSerializer(serializers.Serializer):
    """Sizes in points, 72 to the inch."""

    width = serializers.IntegerField()
    height = serializers.IntegerField()
    margin = serializers.IntegerField()


class DocumentSerializer(serializers.Serializer):
    file_name = serializers.CharField()
    html = serializers.CharField()
    page = PageLayoutSerializer()


class LogoSerializer(serializers.Serializer):
    data_uri = serializers.CharField(allow_null=True)
