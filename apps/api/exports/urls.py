from django.urls import path

from exports import views

urlpatterns = [
    path("users/me/exports", views.ExportListView.as_view()),
    path("users/me/exports/<uuid:export_id>", views.ExportView.as_view()),
    path("users/me/exports/<uuid:export_id>/file", views.ExportFileView.as_view()),
]
