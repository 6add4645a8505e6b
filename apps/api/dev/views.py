from dataclasses import asdict

from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_GET

from accounts.identifiers import normalize_identifier
from dev import inbox


@require_GET
def list_captured_messages(request: HttpRequest) -> JsonResponse:
    recipient = request.GET.get("recipient", "")
    messages = inbox.list_messages(normalize_identifier(recipient) or recipient)
    return JsonResponse([asdict(message) for message in messages], safe=False)
