import base64
import uuid
from io import BytesIO

from django.core.files.base import ContentFile
from django.db import transaction
from PIL import Image, ImageOps

from wardbook.audit.services import record_audit_event
from wardbook.core.errors import ApiError
from wardbook.core.models import lock_row, update_row
from wardbook.facilities.models import Facility, StaffProfile

ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP")
# A small file can decompress to gigabytes, so the pixel count is checked before decoding.
MAX_MEGAPIXELS = 16
STORED_SIZE = (600, 240)


@transaction.atomic
def set_logo(actor: StaffProfile, content: bytes) -> Facility:
    logo_file = ContentFile(convert_to_png(content), name=f"{uuid.uuid4()}.png")
    facility = replace_logo_file(actor.facility, logo_file)
    record_audit_event(actor, "facility.logo_changed", facility)
    return facility


@transaction.atomic
def remove_logo(actor: StaffProfile) -> Facility:
    if not actor.facility.logo:
        return actor.facility
    facility = replace_logo_file(actor.facility, None)
    record_audit_event(actor, "facility.logo_removed", facility)
    return facility


def read_logo_data_uri(facility: Facility) -> str | None:
    if not facility.logo:
        return None
    try:
        with facility.logo.open("rb") as logo_file:
            return f"data:image/png;base64,{base64.b64encode(logo_file.read()).decode()}"
    except FileNotFoundError:
        # A database restored without its media directory must still print documents.
        return None


def replace_logo_file(facility: Facility, logo_file: ContentFile | None) -> Facility:
    facility = lock_row(facility)
    previous_name = facility.logo.name
    update_row(facility, logo=logo_file or "")
    if previous_name:
        transaction.on_commit(lambda: facility.logo.storage.delete(previous_name))
    return facility


def convert_to_png(content: bytes) -> bytes:
    """Re-encode `content` at print size, which also drops metadata and appended data."""
    pixel_count_error = ApiError(
        "logo_too_many_pixels",
        f"The image exceeds {MAX_MEGAPIXELS} megapixels.",
        max_megapixels=MAX_MEGAPIXELS,
    )
    output = BytesIO()
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise pixel_count_error
            logo = ImageOps.exif_transpose(image).convert("RGBA")
        logo.thumbnail(STORED_SIZE)
        logo.save(output, "PNG", icc_profile=None)
    except Image.DecompressionBombError:
        raise pixel_count_error from None
    except (OSError, SyntaxError, ValueError):
        raise ApiError("logo_not_an_image", "The body is not a PNG, JPEG or WebP image.") from None
    return output.getvalue()
