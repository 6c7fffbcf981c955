<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="fr" />
    <locale android:name="hr" />
    <locale android:name="sl" />
    <locale android:name="da" />
</locale-config>
