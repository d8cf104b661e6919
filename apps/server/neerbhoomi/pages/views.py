"""The web pages that the stores require: the privacy policy, support, and account deletion."""

from http import HTTPStatus

from flask import Blueprint, Response, abort, render_template, request

from neerbhoomi.accounts.models import CodePurpose
from neerbhoomi.accounts.phone_numbers import normalize_phone
from neerbhoomi.accounts.users import delete_user, find_user, is_dormant
from neerbhoomi.api.errors import handle_domain_error
from neerbhoomi.api.one_time_codes import require_code, send_code
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import DomainError
from neerbhoomi.localization import Language, translate
from neerbhoomi.runtime import get_settings

LANGUAGE_NAMES = {Language.ENGLISH: "English", Language.HINDI: "हिन्दी", Language.TAMIL: "தமிழ்"}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)
# The step at which the farmer can correct each error, and its message.
CORRECTIONS_BY_ERROR_CODE = {
    "invalid_phone": ("phone", "invalid_phone"),
    "phone_not_mobile": ("phone", "invalid_phone"),
    "code_recently_sent": ("code", "code_recently_sent"),
    "code_wrong": ("code", "code_wrong"),
    "code_expired": ("phone", "code_expired"),
    "code_locked": ("phone", "code_expired"),
}

blueprint = Blueprint("pages", __name__, template_folder="templates")


def select_language() -> Language:
    if (code := request.args.get("language", "")) in Language:
        return Language(code)
    return Language(request.accept_languages.best_match(list(Language), Language.ENGLISH))


def render_page(template_name: str, **values: object) -> Response:
    language = select_language()
    settings = get_settings()
    content = render_template(
        template_name,
        language=language,
        language_names=LANGUAGE_NAMES,
        t=lambda key, **parameters: translate(language, f"pages.{key}", **parameters),
        operator_name=settings.operator_name,
        support_contact=settings.support_contact,
        **values,
    )
    headers = {"Content-Security-Policy": CONTENT_SECURITY_POLICY, "Cache-Control": "no-store"}
    return Response(content, headers=headers)


def delete_verified_account(phone: str, code: str) -> str:
    """Return the outcome that the page shows."""
    require_code(phone, CodePurpose.DELETION, code)
    user = find_user(phone)
    if user is None:
        return "no_account"
    # The number may have a new holder, whom only the app's sign-in tells from the farmer.
    if is_dormant(user):
        return "dormant"
    delete_user(user)
    return "deleted"


@blueprint.get("/privacy")
def get_privacy_policy() -> Response:
    return render_page("privacy.html")


@blueprint.get("/support")
def get_support_page() -> Response:
    return render_page("support.html")


@blueprint.get("/delete-account")
def get_deletion_form() -> Response:
    return render_page("delete_account.html", step="phone")


@blueprint.post("/delete-account")
def submit_deletion_form() -> Response:
    # Another site's form would have its visitors' addresses count against the limits on codes.
    if request.headers.get("Sec-Fetch-Site") == "cross-site":
        abort(HTTPStatus.FORBIDDEN)
    phone = request.form.get("phone", "")
    try:
        phone = normalize_phone(phone)
        if "code" in request.form:
            step = delete_verified_account(phone, request.form["code"].strip())
            db.session.commit()
        else:
            # A number without an account gets a code too, so the page reveals no membership.
            send_code(phone, CodePurpose.DELETION)
            step = "code"
    except DomainError as error:
        step, message = CORRECTIONS_BY_ERROR_CODE.get(error.code, ("phone", "code_not_sent"))
        response = render_page("delete_account.html", step=step, phone=phone, error=message)
        response.status_code = handle_domain_error(error).status_code
        return response
    return render_page("delete_account.html", step=step, phone=phone)
