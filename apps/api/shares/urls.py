from django.urls import path

from shares import views

urlpatterns = [
    path("shares", views.ShareListView.as_view()),
    path("shares/<uuid:share_id>", views.ShareView.as_view()),
    path("shares/<uuid:share_id>/remind", views.RemindView.as_view()),
]
