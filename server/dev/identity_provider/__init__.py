"""An OpenID Connect provider for development and tests, served by django-oauth-toolkit.

It is a Django project of its own, in its own process, and shares no table with Wardbook.
"""
