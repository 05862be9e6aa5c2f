import { CreateAccountScreen } from './CreateAccountScreen'
import { EmailCodeScreen } from './EmailCodeScreen'
import { PasswordSignInScreen } from './PasswordSignInScreen'
import { ResetPasswordScreen } from './ResetPasswordScreen'
import { SignInScreen } from './SignInScreen'
import { SignUpScreen } from './SignUpScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type AuthRoutes = {
  SignIn: undefined
  CreateAccount: { email: string }
  PasswordSignIn: { email: string }
  EmailCode: { email: string }
  SignUp: { email: string; code: string }
  ResetPassword: { email: string }
}

export const authScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'CreateAccount', component: CreateAccountScreen },
  { name: 'PasswordSignIn', component: PasswordSignInScreen },
  { name: 'EmailCode', component: EmailCodeScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
]
