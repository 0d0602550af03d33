from io import BytesIO

import pytest
from PIL import Image

from testing.api import create_client, get_error
from testing.factories import create_visit


@pytest.fixture(autouse=True)
def logo_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path / "logos"


def create_image(image_format="PNG", size=(40, 20), mode="RGB"):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format)
    return output.getvalue()


def upload_logo(staff, content):
    return create_client(staff).put("/logo", content, content_type="application/octet-stream")


def request_statement(doctor):
    return create_client(doctor).get(f"/visits/{create_visit(doctor).id}/documents/statement")


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_uploaded_logo_appears_on_documents(admin, doctor, image_format):
    data_uri = upload_logo(admin, create_image(image_format)).json()["data_uri"]

    assert data_uri in request_statement(doctor).json()["html"]


def test_logo_is_stored_at_print_size(admin, logo_directory):
    upload_logo(admin, create_image(size=(3000, 1000)))

    with Image.open(next(logo_directory.iterdir())) as logo:
        assert logo.size == (600, 200)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7", id="PDF"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="SVG"),
        pytest.param(create_image(size=(400, 400))[:80], id="truncated"),
    ],
)
def test_other_content_is_not_an_image(admin, content):
    assert get_error(upload_logo(admin, content)) == (400, "logo_not_an_image")


@pytest.mark.parametrize(
    ("byte_count", "expected_error"),
    [(1024 * 1024, (200, None)), (1024 * 1024 + 1, (413, "logo_too_large"))],
)
def test_logo_is_limited_to_one_megabyte(admin, byte_count, expected_error):
    content = create_image().ljust(byte_count, b"\0")

    assert get_error(upload_logo(admin, content)) == expected_error


def test_small_file_with_too_many_pixels_is_refused(admin):
    content = create_image(size=(5000, 4000), mode="1")

    assert get_error(upload_logo(admin, content)) == (400, "logo_too_many_pixels")


def test_refused_upload_keeps_the_logo(admin):
    expected_logo = upload_logo(admin, create_image()).json()

    upload_logo(admin, b"not an image")

    assert create_client(admin).get("/logo").json() == expected_logo


def test_replaced_and_removed_logos_leave_no_file(
    admin, logo_directory, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        upload_logo(admin, create_image())
        upload_logo(admin, create_image())
        response = create_client(admin).delete("/logo")

    assert (response.json(), list(logo_directory.iterdir())) == ({"data_uri": None}, [])


def test_document_prints_without_the_logo_file(admin, doctor, logo_directory):
    upload_logo(admin, create_image())
    next(logo_directory.iterdir()).unlink()

    assert request_statement(doctor).status_code == 200


def test_only_an_admin_uploads_a_logo(doctor):
    assert get_error(upload_logo(doctor, create_image())) == (403, "permission_denied")
