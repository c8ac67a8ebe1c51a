from pydantic import BaseModel, FilePath


class AppStoreSettings(BaseModel):
    bundle_id: str
    # The numeric Apple ID of the app in App Store Connect.
    app_apple_id: int
    # AppleRootCA-G3.cer, in DER encoding.
    root_certificate_path: FilePath
    accept_test_purchases: bool = False


class PlayStoreSettings(BaseModel):
    package_name: str
    service_account_path: FilePath
    # The service account and audience of the Pub/Sub push subscription.
    notification_sender: str
    notification_audience: str
    accept_test_purchases: bool = False
    api_url: str = "https://androidpublisher.googleapis.com"
    certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"
