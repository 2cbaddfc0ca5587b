export const account = {
  errors: {
    password_too_long:
      'La contraseña es demasiado larga. El límite es de 72 caracteres, o menos si lleva tildes o emojis.',
    wrong_credentials: 'El correo y la contraseña no coinciden con ninguna cuenta.',
    wrong_password: 'Esa no es tu contraseña.',
    code_incomplete: 'Escribe los seis dígitos del correo.',
    wrong_code: 'El código no es correcto. Mira el último correo y vuelve a intentarlo.',
    code_used_up: 'Ese código ya no sirve. Pide uno nuevo.',
    email_taken: 'Ya hay una cuenta con esa dirección.',
    email_unchanged: 'Esa ya es tu dirección.',
    social_refused: 'No se pudo verificar el inicio de sesión. Empieza de nuevo.',
    social_unavailable: '%{provider} no responde. Vuelve a intentarlo o usa tu correo.',
    social_without_email: '%{provider} no compartió ningún correo, y Evenhouse necesita uno.',
  },
  mail: {
    code: {
      subject: '%{code} es tu código de Evenhouse',
      sign_up:
        '¡Te damos la bienvenida a Evenhouse! Escribe este código en la app para crear tu cuenta:',
      social: 'Escribe este código en la app para iniciar sesión en Evenhouse con %{provider}:',
      reset: 'Escribe este código en la app para elegir una contraseña nueva:',
      new_email: 'Escribe este código en la app para pasar tu cuenta a esta dirección:',
      proof: 'Escribe este código en la app para modificar o eliminar tu cuenta:',
      footer:
        'Sirve una sola vez, durante %{minutes} minutos. No lo compartas con nadie. Si no lo pediste, ignora este correo.',
    },
    addressTaken: {
      subject: 'Ya tienes una cuenta de Evenhouse',
      body: 'Alguien, seguramente tú, pidió usar esta dirección para una cuenta de Evenhouse, pero ya tiene una.\n\nInicia sesión o elige «¿Olvidaste tu contraseña?» en la app. Si no fuiste tú, ignora este correo: no ha cambiado nada.',
    },
    addressChanged: {
      subject: 'Tu cuenta de Evenhouse tiene un correo nuevo',
      body: 'Ahora se entra en tu cuenta de Evenhouse con %{email}, y ya no con esta dirección.\n\nSi no fuiste tú, abre Ajustes en la app y cambia tu contraseña: así se cierra la sesión en los demás dispositivos. Después, vuelve a poner tu dirección.',
    },
    addressUnknown: {
      subject: 'Esta dirección no tiene cuenta de Evenhouse',
      body: 'Alguien, seguramente tú, pidió restablecer una contraseña de Evenhouse, pero no hay ninguna cuenta con esta dirección.\n\nPrueba con otra dirección o crea una cuenta en la app. Si no fuiste tú, ignora este correo.',
    },
  },
};
