from django.urls import path

from accounts.views import auth, blocks, users

urlpatterns = [
    path("auth/request", auth.RequestCodeView.as_view()),
    path("auth/verify", auth.VerifyCodeView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("users/match", users.MatchUsersView.as_view()),
    path("users/me", users.CurrentUserView.as_view()),
    path("users/me/other-sessions", users.OtherSessionsView.as_view()),
    path("users/me/push-token", users.PushTokenView.as_view()),
    path("users/me/blocks", blocks.BlockListView.as_view()),
    path("users/me/blocks/<uuid:user_id>", blocks.BlockView.as_view()),
]
