import { radii } from '@downroute/theme';
import * as Apple from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery as googleDiscovery } from 'expo-auth-session/providers/google';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { PlatformSignIn, ProviderSignIn } from '../platformSignIn';

// app.json registers this scheme.
const GOOGLE_REDIRECT_URI = 'app.downroute:/oauthredirect';

const googleClientId = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID as string | undefined,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID as string | undefined,
});

function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.button}
      onPress={onPress}
      style={styles.appleButton}
    />
  );
}

const appleSignIn: ProviderSignIn = {
  Button: AppleButton,
  async requestIdentityToken(nonce) {
    try {
      const credential = await Apple.signInAsync({
        nonce,
        requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      });
      return credential.identityToken;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};

/** Uses the authorization code flow with PKCE, which Google requires of installed apps. */
function createGoogleSignIn(clientId: string): ProviderSignIn {
  const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
  return {
    async requestIdentityToken(nonce) {
      const request = new AuthRequest({
        ...client,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce },
      });
      const result = await request.promptAsync(googleDiscovery);
      if (result.type === 'error') throw new Error(`Google sign-in failed: ${result.error?.code}`);
      if (result.type !== 'success') return null;
      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const tokens = await exchangeCodeAsync(
        { ...client, code: result.params.code ?? '', extraParams },
        googleDiscovery,
      );
      if (!tokens.idToken) throw new Error("Google's token response has no id_token.");
      return tokens.idToken;
    },
  };
}

export const devicePlatformSignIn: PlatformSignIn = {
  apple: Platform.OS === 'ios' ? appleSignIn : undefined,
  google: googleClientId ? createGoogleSignIn(googleClientId) : undefined,
};

const styles = StyleSheet.create({ appleButton: { height: 52 } });
