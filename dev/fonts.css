@font-face {
    font-family: 'Fredoka-Medium';
    src: url('../assets/fonts/Fredoka-Medium.ttf');
}

@font-face {
    font-family: 'Fredoka-SemiBold';
    src: url('../assets/fonts/Fredoka-SemiBold.ttf');
}

@font-face {
    font-family: 'Fredoka-Bold';
    src: url('../assets/fonts/Fredoka-Bold.ttf');
}

@font-face {
    font-family: 'RoundedMplus1c-Bold';
    src: url('../assets/fonts/RoundedMplus1c-Bold.ttf');
}

@font-face {
    font-family: 'Jua-Regular';
    src: url('../assets/fonts/Jua-Regular.ttf');
}

@font-face {
    font-family: 'NotoSansSC-Bold';
    src: url('../assets/fonts/NotoSansSC-Bold.ttf');
}

@font-face {
    font-family: 'FontAwesome7Free-Solid';
    src: url('@react-native-vector-icons/fontawesome-free-solid/fonts/fa-solid-900.ttf');
}
