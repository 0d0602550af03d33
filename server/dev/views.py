from django.http import Http404, HttpRequest, JsonResponse

from dev.sms import FakeSmsGateway
from wardbook.core.text import normalize_mobile


def get_latest_sms(request: HttpRequest) -> JsonResponse:
    mobile = normalize_mobile(request.GET.get("mobile", ""))
    if mobile not in FakeSmsGateway.latest_code_by_mobile:
        raise Http404
    return JsonResponse({"code": FakeSmsGateway.latest_code_by_mobile[mobile]})
